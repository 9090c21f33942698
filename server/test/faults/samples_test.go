package faults

import (
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// sample is a request value, and whether the contract forbids it.
type sample struct {
	value       any
	isMalformed bool
}

func markSamples(isMalformed bool, values ...any) (samples []sample) {
	for _, value := range values {
		samples = append(samples, sample{value, isMalformed})
	}
	return samples
}

// sampler builds values from schemas. idByName gives real IDs, so that a request gets past lookups.
type sampler struct{ idByName map[string]uuid.UUID }

func isAmount(schema *openapi3.Schema) bool { return schema.Extensions["x-go-type"] == "money.Amount" }

func (s sampler) buildValidValue(name string, schema *openapi3.Schema) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case isAmount(schema):
		return "1.00"
	case schema.Format == "uuid":
		if id, isKnown := s.idByName[strings.TrimSuffix(strings.TrimSuffix(name, "s"), "_id")]; isKnown {
			return id
		}
		return uuid.New()
	case schema.Format == "date":
		return "2027-01-15"
	case schema.Format == "date-time":
		return "2027-01-15T12:00:00Z"
	case schema.Type.Is("string"):
		return strings.Repeat("a", max(int(schema.MinLength), 1))
	case schema.Type.Is("integer"):
		return 1
	case schema.Type.Is("boolean"):
		return true
	case schema.Type.Is("array"):
		return []any{s.buildValidValue(name, schema.Items.Value)}
	default:
		object := map[string]any{}
		for _, propertyName := range schema.Required {
			object[propertyName] = s.buildValidValue(propertyName, schema.Properties[propertyName].Value)
		}
		return object
	}
}

// buildSamples returns malformed and extreme values for schema. In an object or a list, each
// differs from the valid value in one field.
func (s sampler) buildSamples(name string, schema *openapi3.Schema) []sample {
	switch {
	case schema.Type.Is("array"):
		samples := append(markSamples(true, "text"), markSamples(false, []any{}, []any{nil})...)
		for _, item := range s.buildSamples(name, schema.Items.Value) {
			samples = append(samples, sample{[]any{item.value}, item.isMalformed})
		}
		return samples
	case schema.Type.Is("object"):
		samples := markSamples(true, "text")
		for _, propertyName := range slices.Sorted(maps.Keys(schema.Properties)) {
			for _, field := range append(s.buildSamples(propertyName, schema.Properties[propertyName].Value), sample{value: nil}) {
				object := s.buildValidValue(name, schema).(map[string]any)
				object[propertyName] = field.value
				samples = append(samples, sample{object, field.isMalformed})
			}
		}
		return samples
	default:
		return buildScalarSamples(schema)
	}
}

func buildScalarSamples(schema *openapi3.Schema) []sample {
	switch {
	case len(schema.Enum) > 0:
		return markSamples(true, "unknown")
	case isAmount(schema):
		return append(markSamples(true, "-1", "1e999999999", "1.001", "100000000000000", 1),
			markSamples(false, "0", "9999999999.99", "99999999999999.99")...)
	case schema.Format == "uuid":
		return append(markSamples(true, "1 OR 1=1"), markSamples(false, uuid.Nil, uuid.New())...)
	case schema.Format == "date":
		return append(markSamples(true, "2027-02-30"), markSamples(false, "0000-01-01", "9999-12-31")...)
	case schema.Format == "date-time":
		return append(markSamples(true, "yesterday"), markSamples(false, "0000-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00")...)
	case schema.Type.Is("integer"):
		return slices.Concat(markSamples(true, 0.5, 1e30), markSamples(schema.Max != nil, int64(1)<<40),
			markSamples(schema.Min != nil, -(int64(1)<<40)), markSamples(false, 0, -1, 1_000_000))
	case schema.Type.Is("boolean"):
		return markSamples(true, "maybe")
	default:
		// "WyJ4IiwieCJd" is a well-formed cursor whose values have the wrong types.
		return append(markSamples(true, "a\x00b", strings.Repeat("a", 100_000)), markSamples(false, "", " ", `%_\'"{,}<b>😀`, "WyJ4IiwieCJd")...)
	}
}
