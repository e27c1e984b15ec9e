version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - gocritic
    - gosec
    - misspell
    - nilerr
    - nilnil
    - noctx
    - revive
    - rowserrcheck
    - sloglint
    - sqlclosecheck
    - testifylint
    - unconvert
    - unparam
    - depguard
  settings:
    depguard:
      rules:
        production:
          files: ['**/server/cmd/**', '**/server/internal/**', '!$test']
          deny:
            - pkg: earsheet.app/server/dev
              desc: production code must not import development code
  exclusions:
    presets: [std-error-handling]
    rules:
      - path: _test\.go
        linters: [gosec]
formatters:
  enable: [gofmt, goimports]
