package notification

import (
	"maps"
	"reflect"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestLocalesCoverTheSameEvents(t *testing.T) {
	assert.Equal(t, slices.Sorted(maps.Keys(english.Patient)), slices.Sorted(maps.Keys(albanian.Patient)))
	assert.Equal(t, slices.Sorted(maps.Keys(english.Staff)), slices.Sorted(maps.Keys(albanian.Staff)))
	assert.Equal(t, slices.Sorted(maps.Keys(english.Invitations)), slices.Sorted(maps.Keys(albanian.Invitations)))
}

func TestLocalesSetEveryField(t *testing.T) {
	for language, texts := range locales {
		for field, value := range reflect.ValueOf(texts).Fields() {
			assert.False(t, value.IsZero(), "%s lacks %s", language, field.Name)
		}
	}
}
