package photo

import (
	"bytes"
	"image"
	"image/png"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSaveWaitsWhilePixelBudgetIsInUse(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var upload bytes.Buffer
		require.NoError(t, png.Encode(&upload, image.NewGray(image.Rect(0, 0, 4, 4))))
		store := NewStore(t.TempDir())
		require.NoError(t, store.pixelBudget.Acquire(t.Context(), maxPixelCount))
		result := make(chan error, 1)

		go func() {
			_, err := store.Save(t.Context(), &upload)
			result <- err
		}()
		synctest.Wait()

		assert.Empty(t, result)
		store.pixelBudget.Release(maxPixelCount)
		assert.NoError(t, <-result)
	})
}
