version: "2"

linters:
  default: standard
  enable:
    - bodyclose
    - errorlint
    - rowserrcheck
    - unconvert
  exclusions:
    presets:
      # The error of a deferred Close or of a print to standard output has no useful handling.
      - std-error-handling

formatters:
  enable:
    - gofmt

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
