package mailer

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestOnlyLoopbackAndImplicitTLSSkipStartTLS(t *testing.T) {
	assert.True(t, requiresStartTLS("smtp.example.com", "587"))
	assert.False(t, requiresStartTLS("smtp.example.com", "465"))
	assert.False(t, requiresStartTLS("127.0.0.1", "25"))
	assert.False(t, requiresStartTLS("localhost", "25"))
}
