package app

import "wellies/server/internal/api"

// features lists the functions that register each feature's entities, jobs and route services.
// A function may use the services of an earlier one.
var features = []func(a *App, handlers *api.Handlers){
	registerAccounts,
	registerSettings,
	registerChildren,
	registerSchedule,
	registerPhotos,
	registerExport,
	registerObservations,
	registerCareRecords,
	registerInvoices,
	registerPayments,
	registerInvitations,
	registerMessages,
	registerBookkeeping,
	registerDiary,
	registerReports,
}
