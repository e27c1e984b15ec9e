import TextRecognition from '@react-native-ml-kit/text-recognition'
import { getBoxCorners } from '@/domain/import/ocr/recognizedWord'
import type { TextRecognizer } from '@/services/import/textRecognizer'
import { convertPathToFileUri } from '../fileUri'

export const textRecognizer: TextRecognizer = {
  async recognizeImage(path) {
    const { blocks } = await TextRecognition.recognize(
      convertPathToFileUri(path),
    )
    // ML Kit's blocks and lines part chords from their lyrics, so only its words are kept.
    return blocks
      .flatMap((block) => block.lines)
      .flatMap((line) => line.elements)
      .flatMap(({ text, cornerPoints, frame }) => {
        const corners = cornerPoints ?? (frame && getBoxCorners(frame))
        return corners ? { text, corners } : []
      })
  },
}
