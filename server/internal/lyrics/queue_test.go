package lyrics_test

import (
	"context"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"

	"earsheet.app/server/internal/lyrics"
)

type blockingRecognizer struct{ started chan struct{} }

func (r blockingRecognizer) Recognize(ctx context.Context, _ lyrics.Chunk) (lyrics.Transcript, error) {
	r.started <- struct{}{}
	<-ctx.Done()
	return lyrics.Transcript{}, ctx.Err()
}

// fillQueue returns a queue with one chunk running and two waiting.
func fillQueue(ctx context.Context) (*lyrics.Queue, blockingRecognizer) {
	recognizer := blockingRecognizer{started: make(chan struct{}, 3)}
	queue := lyrics.NewQueue(recognizer, 1, 2)
	for range 3 {
		go func() { _, _ = queue.Recognize(ctx, lyrics.Chunk{}) }()
	}
	synctest.Wait()
	return queue, recognizer
}

func TestQueueLimitsConcurrency(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, recognizer := fillQueue(t.Context())

		assert.Len(t, recognizer.started, 1)
	})
}

func TestQueueRefusesAChunkWhenFull(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		queue, _ := fillQueue(t.Context())

		_, err := queue.Recognize(t.Context(), lyrics.Chunk{})

		assert.ErrorIs(t, err, lyrics.ErrQueueFull)
	})
}

func TestQueueEmptiesWhenClientsLeave(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithCancel(t.Context())
		queue, _ := fillQueue(ctx)

		cancel()
		synctest.Wait()

		assert.Zero(t, queue.Len())
	})
}
