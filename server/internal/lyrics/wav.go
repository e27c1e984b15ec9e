package lyrics

import (
	"encoding/binary"
	"errors"
	"fmt"
)

// SampleRate is the only rate that the server accepts, in hertz.
const SampleRate = 16000

const (
	pcmFormatTag   = 1
	bytesPerSample = 2
)

// Audio is 16 kHz mono PCM, as little-endian 16-bit samples.
type Audio []byte

// waveFormat is the layout of a WAV file's "fmt " chunk.
type waveFormat struct {
	Tag           uint16
	ChannelCount  uint16
	SampleRate    uint32
	ByteRate      uint32
	BlockAlign    uint16
	BitsPerSample uint16
}

var requiredFormat = waveFormat{
	Tag: pcmFormatTag, ChannelCount: 1, SampleRate: SampleRate,
	ByteRate: SampleRate * bytesPerSample, BlockAlign: bytesPerSample, BitsPerSample: 8 * bytesPerSample,
}

// DecodeWAV returns the samples of a 16 kHz mono 16-bit WAV file.
func DecodeWAV(file []byte) (Audio, error) {
	if len(file) < 12 || string(file[:4]) != "RIFF" || string(file[8:12]) != "WAVE" {
		return nil, errors.New("body is not a WAV file")
	}
	var format waveFormat
	for rest := file[12:]; len(rest) >= 8; {
		name, size := string(rest[:4]), int(binary.LittleEndian.Uint32(rest[4:]))
		rest = rest[8:]
		if size > len(rest) {
			return nil, fmt.Errorf("WAV chunk declares %d bytes, and %d remain", size, len(rest))
		}
		switch name {
		case "fmt ":
			if _, err := binary.Decode(rest[:size], binary.LittleEndian, &format); err != nil {
				return nil, errors.New("WAV format chunk is truncated")
			}
		case "data":
			if format != requiredFormat {
				return nil, fmt.Errorf("WAV must be 16000 Hz mono 16-bit PCM, not %d Hz, %d channels, %d bits, format %d",
					format.SampleRate, format.ChannelCount, format.BitsPerSample, format.Tag)
			}
			return rest[:size-size%bytesPerSample], nil
		}
		rest = rest[min(size+size%2, len(rest)):]
	}
	return nil, errors.New("WAV has no data chunk")
}

// EncodeWAV returns a file with a plain header, so that the speech service
// never parses a header that a client wrote.
func (a Audio) EncodeWAV() []byte {
	size := uint32(len(a)) //nolint:gosec // Bounded by the request size limit.
	file := binary.LittleEndian.AppendUint32([]byte("RIFF"), 36+size)
	file = binary.LittleEndian.AppendUint32(append(file, "WAVEfmt "...), 16)
	file, _ = binary.Append(file, binary.LittleEndian, requiredFormat) // Fails only for a type of variable size.
	file = binary.LittleEndian.AppendUint32(append(file, "data"...), size)
	return append(file, a...)
}

// DurationSec is the length of the audio.
func (a Audio) DurationSec() float64 {
	return float64(len(a)/bytesPerSample) / SampleRate
}
