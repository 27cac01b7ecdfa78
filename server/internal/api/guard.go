package api

import (
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"wellies/server/internal/auth"
	"wellies/server/internal/schema"
)

const defaultMaxBodyBytes = 1 << 20

// operation is what openapi.yaml declares about one route.
type operation struct {
	route               *routers.Route
	validationOptions   *openapi3filter.Options
	isPublic            bool
	acceptsExpiredToken bool
	maxBodyBytes        int64
}

// newRequestGuard returns middleware that authenticates a request, limits its body and then validates it.
func newRequestGuard(authService *auth.Service) gin.HandlerFunc {
	operations := indexOperations(schema.GetDocument())
	return func(c *gin.Context) {
		current := operations[c.Request.Method+" "+c.FullPath()]
		if !current.isPublic {
			token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
			caller, err := authService.Authenticate(c.Request.Context(), token, current.acceptsExpiredToken)
			if err != nil {
				abortWithError(c, err)
				return
			}
			c.Set(callerKey, caller)
		}
		if c.Request.ContentLength > current.maxBodyBytes {
			abortWithError(c, &http.MaxBytesError{Limit: current.maxBodyBytes})
			return
		}
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, current.maxBodyBytes)
		if err := current.validateRequest(c); err != nil {
			abortWithRequestError(c, err)
		}
	}
}

func (o operation) validateRequest(c *gin.Context) error {
	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	return openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request: c.Request, PathParams: pathParameters, Route: o.route, Options: o.validationOptions,
	})
}

// indexOperations keys each operation by its method and Gin path, such as "GET /photos/:id".
func indexOperations(document *openapi3.T) map[string]operation {
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]operation{}
	for path, pathItem := range document.Paths.Map() {
		for method, declared := range pathItem.Operations() {
			// The guard has already authenticated, and the validator would buffer the body to do so again.
			unsecured := *declared
			unsecured.Security = openapi3.NewSecurityRequirements()

			maxBodyBytes, hasLimit := declared.Extensions["x-max-body-bytes"].(float64)
			if !hasLimit {
				maxBodyBytes = defaultMaxBodyBytes
			}
			operations[method+" "+toGinPath.Replace(path)] = operation{
				route: &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: &unsecured},
				validationOptions: &openapi3filter.Options{
					ExcludeRequestBody:      declared.RequestBody == nil || declared.RequestBody.Value.Content["application/json"] == nil,
					SchemaValidationOptions: []openapi3.SchemaValidationOption{schema.FormatValidators},
				},
				isPublic:            declared.Security != nil && len(*declared.Security) == 0,
				acceptsExpiredToken: declared.Extensions["x-accepts-expired-token"] == true,
				maxBodyBytes:        int64(maxBodyBytes),
			}
		}
	}
	return operations
}
