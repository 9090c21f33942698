package main

import (
	"fmt"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/samber/lo"
)

// addBindingTags tags the query parameters and the JSON request body of operation.
func addBindingTags(operation *openapi3.Operation) {
	for _, reference := range operation.Parameters {
		parameter := reference.Value
		rules := buildFieldRules(parameter.Schema.Value, parameter.Required)
		parameter.Extensions = withBindingTag(parameter.Extensions, rules)
	}
	if operation.RequestBody == nil {
		return
	}
	if content := operation.RequestBody.Value.Content.Get("application/json"); content != nil {
		addPropertyTags(content.Schema.Value)
	}
}

func addPropertyTags(schema *openapi3.Schema) {
	if schema.Items != nil {
		addPropertyTags(schema.Items.Value)
	}
	for name, property := range schema.Properties {
		rules := buildFieldRules(property.Value, slices.Contains(schema.Required, name))
		if property.Ref == "" {
			property.Value.Extensions = withBindingTag(property.Value.Extensions, rules)
		} else {
			property.Extensions = withBindingTag(property.Extensions, rules)
		}
		addPropertyTags(property.Value)
	}
}

func withBindingTag(extensions map[string]any, rules []string) map[string]any {
	if len(rules) == 0 {
		return extensions
	}
	tags := map[string]any{"binding": strings.Join(rules, ",")}
	return lo.Assign(extensions, map[string]any{"x-oapi-codegen-extra-tags": tags})
}

func buildFieldRules(schema *openapi3.Schema, isRequired bool) []string {
	rules := buildValueRules(schema)
	switch {
	case !isRequired || schema.Nullable:
		if len(rules) == 0 {
			return nil
		}
		return append([]string{"omitnil"}, rules...)
	case isZeroValueValid(schema):
		return rules
	default:
		return append([]string{"required"}, rules...)
	}
}

// isZeroValueValid reports whether schema allows 0, false or "", which the `required` rule rejects.
func isZeroValueValid(schema *openapi3.Schema) bool {
	return schema.Type.Is("integer") || schema.Type.Is("boolean") ||
		isFreeText(schema) && schema.MinLength == 0
}

func isFreeText(schema *openapi3.Schema) bool {
	return schema.Type.Is("string") && schema.Format == "" && len(schema.Enum) == 0 &&
		schema.Extensions["x-go-type"] == nil
}

func buildValueRules(schema *openapi3.Schema) []string {
	var rules []string
	if isFreeText(schema) {
		rules = append(rules, "text")
	}
	if schema.Format == "date" || schema.Format == "date-time" {
		rules = append(rules, "since_1900")
	}
	if schema.MinLength > 0 {
		rules = append(rules, "notblank")
	}
	if minCount := max(schema.MinLength, schema.MinItems); minCount > 0 {
		rules = append(rules, fmt.Sprintf("min=%d", minCount))
	}
	if maxCount, hasMaxCount := lo.Coalesce(schema.MaxLength, schema.MaxItems); hasMaxCount {
		rules = append(rules, fmt.Sprintf("max=%d", *maxCount))
	}
	if schema.Min != nil {
		rules = append(rules, fmt.Sprintf("min=%.0f", *schema.Min))
	}
	if schema.Max != nil {
		rules = append(rules, fmt.Sprintf("max=%.0f", *schema.Max))
	}
	if len(schema.Enum) > 0 {
		rules = append(rules, "oneof="+strings.Trim(fmt.Sprint(schema.Enum), "[]"))
	}
	if schema.UniqueItems {
		rules = append(rules, "unique")
	}
	// x-binding adds a rule that JSON Schema cannot express, such as `unique=ID` on a list of lines.
	if extraRules, hasExtraRules := schema.Extensions["x-binding"].(string); hasExtraRules {
		rules = append(rules, extraRules)
	}
	if schema.Items != nil {
		rules = append(append(rules, "dive"), buildValueRules(schema.Items.Value)...)
	}
	return rules
}
