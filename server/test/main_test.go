// Package test holds the API tests.
package test

import (
	"testing"

	"sizerun.app/server/test/apitest"
)

func TestMain(m *testing.M) { apitest.Run(m) }
