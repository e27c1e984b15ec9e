package lyrics_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"earsheet.app/server/internal/lyrics"
)

var samples = lyrics.Audio{1, 2, 3, 4}

func TestDecodeWAVSkipsOtherChunks(t *testing.T) {
	file := slices.Insert(samples.EncodeWAV(), 36, []byte("LIST\x03\x00\x00\x00abc\x00")...)

	audio, err := lyrics.DecodeWAV(file)

	require.NoError(t, err)
	assert.Equal(t, samples, audio)
}

func TestDecodeWAVRefusesOtherFiles(t *testing.T) {
	replaceByte := func(offset int, value byte) []byte {
		file := samples.EncodeWAV()
		file[offset] = value
		return file
	}
	for name, file := range map[string][]byte{
		"empty":         {},
		"not RIFF":      replaceByte(0, 'X'),
		"float samples": replaceByte(20, 3),
		"stereo":        replaceByte(22, 2),
		"another rate":  replaceByte(25, 0xAC),
		"8-bit":         replaceByte(34, 8),
		"truncated":     samples.EncodeWAV()[:46],
		"no data chunk": samples.EncodeWAV()[:36],
	} {
		t.Run(name, func(t *testing.T) {
			_, err := lyrics.DecodeWAV(file)

			assert.Error(t, err)
		})
	}
}

func FuzzDecodedAudioSurvivesEncoding(f *testing.F) {
	f.Add(samples.EncodeWAV())
	f.Fuzz(func(t *testing.T, file []byte) {
		if audio, err := lyrics.DecodeWAV(file); err == nil {
			decoded, err := lyrics.DecodeWAV(audio.EncodeWAV())
			require.NoError(t, err)
			assert.Equal(t, audio, decoded)
		}
	})
}
