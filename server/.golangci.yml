version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - forbidigo
    - gocritic
    - misspell
    - nilerr
    - noctx
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - unparam
  settings:
    depguard:
      rules:
        production:
          files: ['$all', '!$test', '!**/dev/**', '!**/internal/apitest/**']
          deny:
            - pkg: wellies/server/internal/localenv
              desc: local defaults and the settable clock must stay out of the production binary
            - pkg: wellies/server/internal/apitest
              desc: only tests may use the test harness
    forbidigo:
      analyze-types: true
      forbid:
        - pattern: '^gorm\.DB\.Save$'
          msg: Save can upsert over another setting's row; use entity.Table
        - pattern: '\.AutoMigrate$'
          msg: the schema changes only through the SQL files in migrations
        - pattern: '^gorm\.DB\.(First|Last|Take)$'
          msg: these read a string argument as SQL; use Where with bound parameters and Find
        - pattern: '^(fmt\.Print(|f|ln)|print|println)$'
          msg: log with slog
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [wellies/server]
