package httpapi

import (
	"context"
	"reflect"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/gin-gonic/gin/binding"
	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"sizerun.app/server/internal/money"
)

var ruleDescriptions = map[string]string{
	"required":        "is required",
	"notblank":        "must not be blank",
	"text":            "must be UTF-8 without U+0000",
	"since_1900":      "must not be before the year 1900",
	"amount":          "must be from 0 to " + money.MaxTotal.String() + ", in whole minor units of the currency",
	"positive_amount": "must be above 0",
	"price":           "must be at most " + money.MaxPrice.String(),
}

type currencyKey struct{}

var validate = binding.Validator.Engine().(*validator.Validate)

// init registers the rules that the generated binding tags name.
func init() {
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	// The validator applies no rule to a struct, so it is given an amount's text and a date's time.
	validate.RegisterCustomTypeFunc(func(field reflect.Value) any {
		if field.IsZero() { // Only an absent amount; a parsed "0" is not Go's zero value.
			return ""
		}
		return field.Interface().(money.Amount).String()
	}, money.Amount{})
	validate.RegisterCustomTypeFunc(func(field reflect.Value) any { return field.Interface().(types.Date).Time }, types.Date{})

	lo.Must0(validate.RegisterValidation("notblank", validators.NotBlank))
	lo.Must0(validate.RegisterValidation("text", func(field validator.FieldLevel) bool {
		return utf8.ValidString(field.Field().String()) && !strings.ContainsRune(field.Field().String(), 0)
	}))
	lo.Must0(validate.RegisterValidation("since_1900", func(field validator.FieldLevel) bool {
		return field.Field().Interface().(time.Time).Year() >= 1900
	}))
	lo.Must0(validate.RegisterValidationCtx("amount", isValidAmount))
	lo.Must0(validate.RegisterValidation("positive_amount", func(field validator.FieldLevel) bool {
		return money.MustParse(field.Field().String()).IsPositive()
	}))
	lo.Must0(validate.RegisterValidation("price", func(field validator.FieldLevel) bool {
		return !money.MustParse(field.Field().String()).GreaterThan(money.MaxPrice)
	}))
}

func isValidAmount(ctx context.Context, field validator.FieldLevel) bool {
	amount, err := money.Parse(field.Field().String())
	if err != nil || amount.IsNegative() || amount.GreaterThan(money.MaxTotal) {
		return false
	}
	currency, hasCurrency := ctx.Value(currencyKey{}).(money.Currency)
	return !hasCurrency || currency.IsWholeMinorUnits(amount)
}

// validateMinorUnits rejects fractions in a currency without decimals. It is a second pass because
// Gin's binding gives rules no context.
func validateMinorUnits(currency money.Currency, request any) error {
	if currency.DecimalCount == 2 {
		return nil
	}
	return validate.StructCtx(context.WithValue(context.Background(), currencyKey{}, currency), request)
}
