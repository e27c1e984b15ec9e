// Package sharepage serves what a song link needs from the web: the files that
// let a phone open the link in the app, and a page for when it does not.
package sharepage

import (
	"bytes"
	"embed"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
)

// The page loads only its own assets and may call nothing, so the song in the fragment stays in the browser.
const contentSecurityPolicy = "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self'; font-src 'self'; " +
	"base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

//go:embed page.html assets
var files embed.FS

// Config identifies the published apps. Whatever is empty is left out.
type Config struct {
	AppleAppIDs         []string
	AndroidPackage      string
	AndroidFingerprints []string
	AppStoreURL         string
	PlayStoreURL        string
}

// RegisterRoutes adds /s, its assets and the two association files.
func RegisterRoutes(router gin.IRoutes, config Config) error {
	pageTemplate, err := template.ParseFS(files, "page.html")
	if err != nil {
		return err
	}
	var page bytes.Buffer
	if err := pageTemplate.Execute(&page, config); err != nil {
		return err
	}
	router.Match([]string{http.MethodGet, http.MethodHead}, "/s", func(c *gin.Context) {
		c.Header("Content-Security-Policy", contentSecurityPolicy)
		c.Header("Referrer-Policy", "no-referrer")
		c.Data(http.StatusOK, "text/html; charset=utf-8", page.Bytes())
	})
	assets, err := files.ReadDir("assets")
	if err != nil {
		return err
	}
	for _, asset := range assets {
		path := "/assets/" + asset.Name()
		router.StaticFileFS(path, path, http.FS(files))
	}

	if len(config.AppleAppIDs) > 0 {
		router.GET("/.well-known/apple-app-site-association", serveJSON(gin.H{
			"applinks": gin.H{
				"details": []gin.H{{"appIDs": config.AppleAppIDs, "components": []gin.H{{"/": "/s"}}}},
			},
		}))
	}
	if len(config.AndroidFingerprints) > 0 {
		router.GET("/.well-known/assetlinks.json", serveJSON([]gin.H{{
			"relation": []string{"delegate_permission/common.handle_all_urls"},
			"target": gin.H{
				"namespace":                "android_app",
				"package_name":             config.AndroidPackage,
				"sha256_cert_fingerprints": config.AndroidFingerprints,
			},
		}}))
	}
	return nil
}

func serveJSON(document any) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Header("Cache-Control", "public, max-age=3600")
		c.JSON(http.StatusOK, document)
	}
}
