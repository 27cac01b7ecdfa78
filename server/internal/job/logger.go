package job

import (
	"fmt"
	"log/slog"
)

// asynqLogger implements asynq.Logger on slog.
type asynqLogger struct{}

func (asynqLogger) Debug(arguments ...any) { slog.Debug(fmt.Sprint(arguments...)) }
func (asynqLogger) Info(arguments ...any)  { slog.Info(fmt.Sprint(arguments...)) }
func (asynqLogger) Warn(arguments ...any)  { slog.Warn(fmt.Sprint(arguments...)) }
func (asynqLogger) Error(arguments ...any) { slog.Error(fmt.Sprint(arguments...)) }
func (asynqLogger) Fatal(arguments ...any) { panic(fmt.Sprint(arguments...)) }
