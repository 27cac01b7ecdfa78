package app

import (
	"wellies/server/internal/accident"
	"wellies/server/internal/api"
	"wellies/server/internal/api/oapi"
	"wellies/server/internal/childprofile"
	"wellies/server/internal/medicine"
	"wellies/server/internal/signoff"
)

func registerCareRecords(a *App, _ *api.Handlers) {
	subjectLoaders := signoff.SubjectLoaders{
		oapi.SignableEntityAccident:           accident.LoadSubject,
		oapi.SignableEntityMedicinePermission: medicine.LoadPermissionSubject,
		oapi.SignableEntityMedicineDose:       medicine.LoadDoseSubject,
	}
	a.Store.Register(
		childprofile.Definition,
		childprofile.ContactDefinition,
		accident.NewDefinition(a.Mailer),
		medicine.NewPermissionDefinition(a.Mailer),
		medicine.NewDoseDefinition(a.Mailer),
		signoff.NewSignatureDefinition(subjectLoaders),
		signoff.NewCorrectionDefinition(subjectLoaders, a.Mailer),
	)
}
