package jobs

import (
	"fmt"
	"log/slog"
)

// asynqLogger sends asynq's messages to the structured log. Its errors are warnings here, because
// they report a Redis outage, which only delays mail.
type asynqLogger struct{}

func (asynqLogger) Debug(arguments ...any) { slog.Debug(fmt.Sprint(arguments...)) }
func (asynqLogger) Info(arguments ...any)  { slog.Info(fmt.Sprint(arguments...)) }
func (asynqLogger) Warn(arguments ...any)  { slog.Warn(fmt.Sprint(arguments...)) }
func (asynqLogger) Error(arguments ...any) { slog.Warn(fmt.Sprint(arguments...)) }
func (asynqLogger) Fatal(arguments ...any) { slog.Error(fmt.Sprint(arguments...)) }
