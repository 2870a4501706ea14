package httpapi

import (
	"io"
	"sync"

	gojson "github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// responseCodec encodes with goccy/go-json, because encoding/json takes a quarter of the time of a search.
// Requests keep the standard decoder.
type responseCodec struct {
	runtime.StdJSONCodec
}

func (responseCodec) MarshalWrite(w io.Writer, value any) error {
	return gojson.NewEncoder(w).Encode(value)
}

// installResponseCodec sets the process-wide codec of the generated server.
var installResponseCodec = sync.OnceFunc(func() { runtime.SetJSONCodec(responseCodec{}) })
