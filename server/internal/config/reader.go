package config

import (
	"cmp"
	"fmt"
	"net"
	"net/netip"
	"net/url"
	"slices"
	"strconv"
	"strings"
)

// reader collects every problem, so that an operator fixes them in one round.
// Its messages omit the value, which may be a secret.
type reader struct {
	getenv   func(string) string
	problems []error
}

func (r *reader) reportProblem(name, problem string) {
	r.problems = append(r.problems, fmt.Errorf("%s %s", name, problem))
}

func (r *reader) requireVariables(names ...string) {
	for _, name := range names {
		if r.getenv(name) == "" {
			r.reportProblem(name, "is required")
		}
	}
}

func (r *reader) readString(name, defaultValue string) string {
	return cmp.Or(r.getenv(name), defaultValue)
}

// readChoice defaults to the first of choices.
func (r *reader) readChoice(name string, choices ...string) string {
	value := r.readString(name, choices[0])
	if !slices.Contains(choices, value) {
		r.reportProblem(name, "must be "+strings.Join(choices, " or "))
	}
	return value
}

func (r *reader) readCount(name string, defaultValue int) int {
	count, err := strconv.ParseInt(r.readString(name, strconv.Itoa(defaultValue)), 10, 32)
	if err != nil || count < 1 {
		r.reportProblem(name, "must be a positive integer")
	}
	return int(count)
}

func (r *reader) readAddress(name, defaultValue string) string {
	value := r.readString(name, defaultValue)
	if _, _, err := net.SplitHostPort(value); value != "" && err != nil {
		r.reportProblem(name, "must have the form host:port")
	}
	return value
}

func (r *reader) readURL(name, defaultValue string) string {
	value := r.readString(name, defaultValue)
	parsed, err := url.Parse(value)
	if value != "" && (err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https")) {
		r.reportProblem(name, "must be an http or https URL")
	}
	return strings.TrimSuffix(value, "/")
}

func (r *reader) readList(name, description string, isValid func(string) bool) []string {
	items := strings.Fields(strings.ReplaceAll(r.getenv(name), ",", " "))
	if slices.ContainsFunc(items, func(item string) bool { return !isValid(item) }) {
		r.reportProblem(name, "must be a comma-separated list of "+description)
	}
	return items
}

func isAddressRange(text string) bool {
	_, addressErr := netip.ParseAddr(text)
	_, prefixErr := netip.ParsePrefix(text)
	return addressErr == nil || prefixErr == nil
}
