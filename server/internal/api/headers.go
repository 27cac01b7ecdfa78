package api

import "github.com/gin-gonic/gin"

// forbidCaching keeps every response, most of which hold personal data, out of HTTP caches.
func forbidCaching(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
}
