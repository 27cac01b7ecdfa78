package permission_test

import (
	"net/http"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
)

func init() {
	registerRoutes(
		routeRow{
			route: "GET /health/live", isPublic: true, expected: expectForAll(http.StatusNoContent),
			arrange: func(fixture) sender { return sendGet("/health/live") },
		},
		routeRow{
			route: "GET /health/ready", isPublic: true, expected: expectForAll(http.StatusNoContent),
			arrange: func(fixture) sender { return sendGet("/health/ready") },
		},
		routeRow{
			route: "POST /auth/signup", isPublic: true, expected: expectForAll(http.StatusConflict),
			arrange: func(f fixture) sender {
				return sendPost("/auth/signup", oapi.Credentials{Email: f.childminder.Session.User.Email, Password: "another password"})
			},
		},
		routeRow{
			route: "POST /auth/login", isPublic: true, expected: expectForAll(http.StatusUnprocessableEntity),
			arrange: func(f fixture) sender {
				return sendPost("/auth/login", oapi.Credentials{Email: f.childminder.Session.User.Email, Password: "another password"})
			},
		},
		routeRow{
			route: "POST /auth/renew", expected: hiddenRecord,
			arrange: func(f fixture) sender {
				return sendPost("/auth/renew", oapi.RenewSessionRequest{MembershipID: &f.childminder.Session.Membership.ID})
			},
		},
		routeRow{
			route: "POST /auth/logout", expected: expectForAll(http.StatusNoContent),
			arrange: func(fixture) sender { return sendPost("/auth/logout", nil) },
		},
		routeRow{
			route:    "POST /settings",
			expected: statuses{http.StatusConflict, http.StatusConflict, http.StatusConflict, http.StatusConflict, http.StatusOK},
			arrange: func(f fixture) sender {
				request := apitest.NewSettingRequest()
				request.ID = f.childminder.GetSettingID()
				return sendPost("/settings", request)
			},
		},
		routeRow{
			route: "POST /auth/invite", expected: childminderRecord,
			arrange: func(f fixture) sender {
				return sendPost("/auth/invite", oapi.GuardianReference{GuardianID: f.childminder.CreateGuardian(f.child.ID).ID})
			},
		},
		routeRow{
			route: "POST /auth/revoke-invite", expected: childminderRecord,
			arrange: func(f fixture) sender {
				return sendPost("/auth/revoke-invite", oapi.GuardianReference{GuardianID: f.guardian.ID})
			},
		},
		routeRow{
			route: "POST /auth/accept-invite", expected: expectForAll(http.StatusUnprocessableEntity),
			arrange: func(fixture) sender {
				return sendPost("/auth/accept-invite", oapi.AcceptInvitationRequest{Code: "AAAA-AAAA"})
			},
		},
		routeRow{
			route: "POST /auth/request-password-reset", isPublic: true, expected: expectForAll(http.StatusNoContent),
			arrange: func(fixture) sender {
				return sendPost("/auth/request-password-reset", oapi.PasswordResetRequest{Email: apitest.GenerateEmail()})
			},
		},
		routeRow{
			route: "POST /auth/reset-password", isPublic: true, expected: expectForAll(http.StatusUnprocessableEntity),
			arrange: func(f fixture) sender {
				request := oapi.ResetPasswordRequest{Email: f.childminder.Session.User.Email, Code: "AAAA-AAAA", Password: "another password"}
				return sendPost("/auth/reset-password", request)
			},
		},
		routeRow{
			route: "POST /auth/change-password", expected: expectForAll(http.StatusNoContent),
			arrange: func(fixture) sender {
				return sendPost("/auth/change-password", oapi.ChangePasswordRequest{CurrentPassword: apitest.Password, NewPassword: "another password"})
			},
		},
		routeRow{
			route: "POST /auth/delete-account", expected: expectForAll(http.StatusNoContent),
			arrange: func(fixture) sender {
				return sendPost("/auth/delete-account", oapi.DeleteAccountRequest{Password: apitest.Password})
			},
		},
		routeRow{
			route: "GET /export.zip", expected: childminderRoute,
			arrange: func(fixture) sender { return sendGet("/export.zip") },
		},
	)
}
