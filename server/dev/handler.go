package main

import (
	"encoding/json"
	"net/http"
	"net/http/pprof"
	"strconv"
	"time"

	"wellies/server/internal/app"
	"wellies/server/internal/localenv"
)

// newDevHandler adds the /dev routes, the X-Dev-Now header and CORS to the production handler.
func newDevHandler(application *app.App, clock *localenv.Clock) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", application.Handler)
	mux.HandleFunc("PUT /dev/clock", func(writer http.ResponseWriter, request *http.Request) {
		var body struct {
			Now *time.Time `json:"now"`
		}
		if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
			http.Error(writer, `body must be {"now": RFC 3339 time or null}`, http.StatusBadRequest)
			return
		}
		if body.Now == nil {
			clock.Reset()
		} else {
			clock.SetTime(*body.Now)
		}
		writer.WriteHeader(http.StatusNoContent)
	})
	mux.HandleFunc("POST /dev/jobs/run", func(writer http.ResponseWriter, request *http.Request) {
		if err := application.Jobs.RunPeriodicJobs(request.Context()); err != nil {
			http.Error(writer, err.Error(), http.StatusInternalServerError)
			return
		}
		writer.WriteHeader(http.StatusNoContent)
	})
	counter := &queryCounter{Interface: application.DB.Logger}
	application.DB.Logger = counter
	mux.HandleFunc("GET /dev/query-count", func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = writer.Write(strconv.AppendInt(nil, counter.count.Load(), 10))
	})
	mux.HandleFunc("GET /dev/cpu-profile", pprof.Profile)
	return allowAnyOrigin(applyRequestTime(mux))
}

// applyRequestTime lets the header X-Dev-Now override the clock for one request.
func applyRequestTime(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if header := request.Header.Get("X-Dev-Now"); header != "" {
			now, err := time.Parse(time.RFC3339, header)
			if err != nil {
				http.Error(writer, "header X-Dev-Now must be an RFC 3339 time", http.StatusBadRequest)
				return
			}
			request = request.WithContext(localenv.WithRequestTime(request.Context(), now))
		}
		next.ServeHTTP(writer, request)
	})
}

// allowAnyOrigin lets the browser preview, which runs on another port, call the API.
func allowAnyOrigin(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		header := writer.Header()
		header.Set("Access-Control-Allow-Origin", "*")
		header.Set("Access-Control-Expose-Headers", "*")
		if request.Method != http.MethodOptions {
			next.ServeHTTP(writer, request)
			return
		}
		header.Set("Access-Control-Allow-Methods", "*")
		header.Set("Access-Control-Allow-Headers", request.Header.Get("Access-Control-Request-Headers"))
		header.Set("Access-Control-Max-Age", "600")
		writer.WriteHeader(http.StatusNoContent)
	})
}
