package app

import (
	"time"

	"wellies/server/internal/account"
	"wellies/server/internal/api"
)

func registerAccounts(a *App, handlers *api.Handlers) {
	handlers.Accounts = &account.Service{Store: a.Store, Auth: a.Auth, Mailer: a.Mailer, Jobs: a.Jobs, Bucket: a.Bucket}
	a.Jobs.SchedulePeriodic(account.EraseFilesJobName, time.Hour, handlers.Accounts.EraseFiles)
	a.Jobs.SchedulePeriodic("auth:delete-expired-attempts", time.Hour, a.Auth.DeleteExpiredAttempts)
}
