import { fireEvent, screen } from '@testing-library/react-native'
import { buildSong } from '../../dev/samples/buildSong'
import {
  buildTimedSong,
  createRecordingSeed,
} from '../../dev/samples/recordedSong'
import {
  openSheet,
  openSong,
  pressBackButton,
  pressFirstControl,
  readLines,
  turnWheel,
} from '../support/openSheet'
import { enterText, pressControl, restartApp } from '../support/renderApp'

const openSongText = (text, overrides = {}) =>
  openSheet({ songs: [buildSong(text, overrides)] })

async function editSongText(text) {
  const services = await openSongText(text)
  await pressControl('Edit')
  await pressControl(/^Edit line 1:/)
  return services
}

/** Taps the text of a line that is not open, which a screen reader takes as one button. */
function pressClosedText(text) {
  return fireEvent.press(
    screen.getByText(text, { includeHiddenElements: true }),
  )
}

async function finishAndReadLines() {
  await pressControl('Finish editing')
  return readLines()
}

describe('chords', () => {
  test('Apply to all turns four Em into D, and leaves the recording as it was', async () => {
    const seed = createRecordingSeed(
      buildTimedSong('[Em]one [Em]two [G]three\n[Em]four [Em]five', {
        key: 'G',
      }),
    )
    const services = await openSheet(seed)
    await pressFirstControl('E minor')
    await turnWheel('Root', 'D')
    await turnWheel('Quality', 'major')
    await pressControl('Apply to all Em (4)', 'switch')
    await pressControl('Done')
    await restartApp(services)
    await openSong()
    expect(readLines()).toEqual([
      'D major, one, D major, two, G major, three',
      'D major, four, D major, five',
    ])

    await pressControl('Play recording')
    expect(screen.getByLabelText('Position in the recording')).toHaveProp(
      'maximumValue',
      10,
    )
    const playedBytes = await services.fileSystem.readBytes(
      services.audioOutput.request.path,
    )
    expect(Buffer.from(playedBytes).toString('base64')).toBe(
      Object.values(seed.files)[0],
    )
  })

  test('a suggestion changes only the tapped chord, with haptic feedback', async () => {
    const { haptics } = await openSongText('[C]one [C]two')
    await pressFirstControl('C major')
    await pressControl('Am')
    await pressControl('Done')
    expect(readLines()).toEqual(['A minor, one, C major, two'])
    expect(haptics.trigger).toHaveBeenCalledWith('impact')
  })

  test('the editor shows the full chord at displayed pitch', async () => {
    await openSongText('[Cmaj7]one', { simplify: true, transpose: 2 })
    await pressControl('D major')
    await turnWheel('Bass', 'F♯')
    expect(screen.getByRole('heading', { name: 'Dmaj7/F♯' })).toBeOnTheScreen()
  })

  test('tapping another chord saves the open one', async () => {
    await openSongText('[C]one [G]two')
    await pressControl('C major')
    await pressControl('C7')
    await pressControl('G major')
    expect(readLines()).toEqual(['C 7, one, G major, two'])
  })

  test('the back button closes the editor without a change', async () => {
    const services = await openSongText('[C]one')
    await pressControl('C major')
    await pressControl('C7')
    await pressBackButton(services)
    expect(readLines()).toEqual(['C major, one'])
  })

  test('a screen reader opens a chord through its line’s actions', async () => {
    await openSongText('[C]one [G]two')
    const line = screen.getByRole('group')
    const actionName = line.props.accessibilityActions[1].name
    await fireEvent(line, 'accessibilityAction', {
      nativeEvent: { actionName },
    })
    expect(screen.getByText('Over “two”')).toBeOnTheScreen()
  })

  test('a chord moves to the word that is tapped', async () => {
    await openSongText('[C]one\ntwo')
    await pressControl('C major')
    await pressControl('Move')
    await pressClosedText('two')
    expect(readLines()).toEqual(['one', 'C major, two'])
  })

  test('opening another line during a move offers its words as buttons', async () => {
    await openSongText('[C]one\ntwo')
    await pressControl('C major')
    await pressControl('Move')
    await pressControl('Edit line 2: two')
    await pressControl('Move to “two”')
    expect(readLines()).toEqual(['one', 'C major, two'])
  })

  test('a word that has a chord takes a second one', async () => {
    await openSongText('[C]one')
    await pressControl('C major')
    await pressControl('Add another chord on this word')
    await turnWheel('Root', 'D')
    await pressControl('Add chord')
    expect(readLines()).toEqual(['C major, D major, one'])
  })

  test('a second chord shows on its line while it is being picked', async () => {
    await openSongText('[C]one')
    await pressControl('C major')
    await pressControl('Add another chord on this word')
    await turnWheel('Root', 'D')
    expect(
      screen.getByRole('button', { name: 'Add a chord over “one”' }),
    ).toHaveTextContent('D')
  })

  test('a deleted chord returns with Undo, outside edit mode too', async () => {
    await openSongText('[C]one')
    await pressControl('C major')
    await pressControl('Delete chord')
    expect(readLines()).toEqual(['one'])
    await pressControl('Undo')
    expect(readLines()).toEqual(['C major, one'])
  })

  test('a stray tap on an empty slot adds no chord', async () => {
    await editSongText('[C]one two three')
    await pressControl('Add a chord over “two”')
    await pressControl('Add a chord over “three”')
    await pressControl('Add chord')
    expect(await finishAndReadLines()).toEqual([
      'C major, one two, C major, three',
    ])
  })

  test('a chord is added over a word', async () => {
    await editSongText('[C]one two')
    await pressControl('Add a chord over “two”')
    await turnWheel('Root', 'D')
    await pressControl('Add chord')
    expect(await finishAndReadLines()).toEqual(['C major, one, D major, two'])
  })
})

describe('words and lines', () => {
  test('only the open line shows its words as buttons', async () => {
    await editSongText('one\ntwo')
    await pressControl('Edit line 2: two')
    expect(screen.getAllByRole('button', { name: /^Edit “/ })).toEqual([
      screen.getByRole('button', { name: 'Edit “two”' }),
    ])
  })

  test('a tap on a word of a closed line edits it at once', async () => {
    await editSongText('one\ntwo')
    await pressClosedText('two')
    expect(screen.getByLabelText('Word')).toHaveDisplayValue('two')
  })

  test('the back button keeps a line that was being typed', async () => {
    const services = await editSongText('one')
    await pressControl('Add line')
    await enterText('Words', 'two three')
    await pressBackButton(services)
    expect(await finishAndReadLines()).toEqual(['one', 'two three'])
  })

  test('a word is corrected in place, undone and redone', async () => {
    await editSongText('[C]won two')
    await pressControl('Edit “won”')
    await enterText('Word', 'one')
    await pressControl('Done')
    await pressControl('Undo')
    expect(screen.getByText('won')).toBeOnTheScreen()
    await pressControl('Redo')
    expect(await finishAndReadLines()).toEqual(['C major, one two'])
  })

  test('leaving the sheet keeps a word that was being typed', async () => {
    await editSongText('won')
    await pressControl('Edit “won”')
    await enterText('Word', 'one')
    await pressControl('Back')
    await openSong()
    expect(readLines()).toEqual(['one'])
  })

  test('a word is inserted after the open one', async () => {
    await editSongText('one three')
    await pressControl('Edit “one”')
    await pressControl('Add word')
    await enterText('New words', 'two')
    await pressControl('Done')
    expect(await finishAndReadLines()).toEqual(['one two three'])
  })

  test.each([
    ['Remove word', ['one three']],
    ['Split line', ['one', 'two three']],
  ])('%s acts on the open word', async (action, expected) => {
    await editSongText('one two three')
    await pressControl('Edit “two”')
    await pressControl(action)
    expect(await finishAndReadLines()).toEqual(expected)
  })

  test.each([
    ['Join with the next line', ['one two']],
    ['Delete line', ['two']],
  ])('%s acts on the line whose menu is open', async (action, expected) => {
    await editSongText('one\ntwo')
    await pressControl('Options for line 1')
    await pressControl(action)
    expect(await finishAndReadLines()).toEqual(expected)
  })

  test('a section label is added above a line', async () => {
    await editSongText('one')
    await pressControl('Options for line 1')
    await pressControl('Add a section label above')
    await pressControl('Chorus')
    await pressControl('Add')
    await pressControl('Finish editing')
    expect(screen.getByRole('heading', { name: 'Chorus' })).toBeOnTheScreen()
  })

  test('the back button leaves edit mode before it leaves the sheet', async () => {
    const services = await editSongText('one')
    await pressBackButton(services)
    expect(
      screen.getByRole('button', { name: 'Display options' }),
    ).toBeOnTheScreen()
  })
})

describe('song details', () => {
  async function openDetails() {
    const services = await openSongText('[C]one')
    await pressControl('More')
    await pressControl('Song details')
    return services
  }

  test('the header shows the corrected artist, key and tempo', async () => {
    await openDetails()
    await enterText('Artist', ' Ann ')
    await enterText('Tempo (BPM)', '96')
    await pressControl('G')
    await pressControl('Save')
    expect(screen.getByText('Ann · Key G · 96 BPM · No capo')).toBeOnTheScreen()
  })

  test('the back button keeps what was typed', async () => {
    const services = await openDetails()
    await enterText('Artist', 'Ann')
    await pressBackButton(services)
    expect(screen.getByText(/^Ann ·/)).toBeOnTheScreen()
  })

  test('an impossible tempo is refused beside its field', async () => {
    await openDetails()
    await enterText('Tempo (BPM)', '999')
    await pressControl('Save')
    expect(screen.getByText(/whole number from 20 to 400/)).toBeOnTheScreen()
  })
})

describe('when storage is full', () => {
  async function failToCorrectWord() {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined)
    const services = await editSongText('won')
    services.device.isStorageFull = true
    await pressControl('Edit “won”')
    await enterText('Word', 'one')
    await pressControl('Done')
    await screen.findByText(/storage is full/)
    return services
  }

  test('a typed word is kept, and saved once there is room', async () => {
    const services = await failToCorrectWord()
    services.device.isStorageFull = false
    await pressControl('Try again')
    await restartApp(services)
    await openSong()
    expect(readLines()).toEqual(['one'])
  })

  test('discarding the change returns the sheet to what is stored', async () => {
    await failToCorrectWord()
    await pressControl('Discard')
    expect(await finishAndReadLines()).toEqual(['won'])
  })
})
