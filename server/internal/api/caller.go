package api

import (
	"context"

	"github.com/gin-gonic/gin"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/auth"
)

// Keys of the Gin context.
const (
	callerKey   = "caller"
	clientIPKey = "clientIP"
)

// getCaller returns the authenticated caller, who may belong to no setting yet.
func getCaller(ctx context.Context) auth.Caller {
	caller, _ := ctx.Value(callerKey).(auth.Caller)
	return caller
}

// getMember returns the caller as a member of a setting, in either role.
func getMember(ctx context.Context) (auth.Member, error) {
	return getCaller(ctx).GetMember()
}

// getChildminder is like getMember, but returns forbidden for a parent.
func getChildminder(ctx context.Context) (auth.Member, error) {
	member, err := getMember(ctx)
	if err == nil && member.IsParent() {
		return auth.Member{}, apperror.New(oapi.ErrorCodeForbidden, "route requires the role childminder")
	}
	return member, err
}

// storeClientIP is middleware that makes the address available to getClientIP.
func storeClientIP(c *gin.Context) {
	c.Set(clientIPKey, c.ClientIP())
}

func getClientIP(ctx context.Context) string {
	clientIP, _ := ctx.Value(clientIPKey).(string)
	return clientIP
}
