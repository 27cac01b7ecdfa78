// Package api serves the routes of openapi.yaml. Its handlers only translate between HTTP and the domain packages.
package api

import (
	"fmt"
	"net/http"
	"strings"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler of every route. liveHandler serves the WebSocket at /live.
func NewRouter(handlers *Handlers, liveHandler http.Handler, trustedProxies []string) (http.Handler, error) {
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequest, gin.CustomRecoveryWithWriter(nil, recoverPanic), forbidCaching, storeClientIP)
	router.NoRoute(func(c *gin.Context) {
		abortWithError(c, apperror.New(oapi.ErrorCodeNotFound, "no route matches the method and path"))
	})
	router.GET("/live", gin.WrapH(liveHandler))

	routes := router.Group("/",
		gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(1024), gzip.WithCustomShouldCompressFn(shouldCompress)),
		newRequestGuard(handlers.Auth))
	strictHandler := oapi.NewStrictHandlerWithOptions(handlers, []oapi.StrictMiddlewareFunc{copyContext}, oapi.StrictGinServerOptions{
		RequestErrorHandlerFunc:  abortWithRequestError,
		HandlerErrorFunc:         abortWithError,
		ResponseErrorHandlerFunc: abortWithError,
	})
	oapi.RegisterHandlersWithOptions(routes, strictHandler, oapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithRequestError(c, err) },
	})
	return router, nil
}

// shouldCompress selects sync, because every other large response is already compressed.
func shouldCompress(c *gin.Context) bool {
	return c.FullPath() == "/sync" && strings.Contains(c.GetHeader("Accept-Encoding"), "gzip")
}

// copyContext gives handlers a context that stays valid after Gin has reused the original, because
// database/sql watches its context from other goroutines.
func copyContext(next oapi.StrictHandlerFunc, _ string) oapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
