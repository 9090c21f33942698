// Command generate writes api.gen.go from openapi.yaml in the working directory.
//
// oapi-codegen generates no checks from schema constraints, so this command first turns them into
// Gin binding tags. A limit is then declared once, in the contract.
package main

import (
	"context"
	"fmt"
	"log"
	"os"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/oapi-codegen/oapi-codegen/v2/pkg/codegen"
)

func main() {
	if err := generateCode("openapi.yaml", "api.gen.go"); err != nil {
		log.Fatal(err)
	}
}

func generateCode(specPath, outputPath string) error {
	spec, err := openapi3.NewLoader().LoadFromFile(specPath)
	if err != nil {
		return fmt.Errorf("load %s: %w", specPath, err)
	}
	if err := spec.Validate(context.Background()); err != nil {
		return fmt.Errorf("validate %s: %w", specPath, err)
	}
	for _, pathItem := range spec.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			addBindingTags(operation)
		}
	}
	code, err := codegen.Generate(spec, codegen.Configuration{
		PackageName:   "api",
		Generate:      codegen.GenerateOptions{Models: true, GinServer: true},
		Compatibility: codegen.CompatibilityOptions{AlwaysPrefixEnumValues: true},
		OutputOptions: codegen.OutputOptions{
			SkipPrune:                 true,
			ResolveTypeNameCollisions: true,
			NameNormalizer:            string(codegen.NameNormalizerFunctionToCamelCaseWithInitialisms),
			AdditionalInitialisms:     []string{"IDs", "UTC"},
		},
	})
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	return os.WriteFile(outputPath, []byte(code), 0o644)
}
