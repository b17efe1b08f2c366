version: '2'

run:
  allow-parallel-runners: true
  build-tags: [faults]

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - durationcheck
    - errname
    - errorlint
    - gocritic
    - intrange
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - revive
    - rowserrcheck
    - sqlclosecheck
    - testifylint
    - thelper
    - unconvert
    - usestdlibvars
    - usetesting
    - wastedassign
  settings:
    # Imports point one way: cmd and dev, then app, httpapi, the subjects, and the infrastructure packages.
    depguard:
      rules:
        production:
          files: ['!$test', '!**/backend/dev/**', '!**/internal/{apitest,testsupport}/**', '!**/{audiotest,pdftest,retrievaltest}/**']
          deny:
            - pkg: quibble/backend/dev
              desc: only tests import stand-ins
            - pkg: quibble/backend/internal/apitest
              desc: only tests import test support
            - pkg: quibble/backend/internal/testsupport
              desc: only tests import test support
            - pkg: quibble/backend/internal/pdf/pdftest
              desc: only tests import test support
            - pkg: quibble/backend/internal/retrieval/retrievaltest
              desc: only tests import test support
            - pkg: quibble/backend/internal/soundtrack/audiotest
              desc: only tests import test support
        subjects:
          files: ['**/backend/internal/**', '!$test', '!**/internal/{apitest,app,httpapi}/**']
          deny:
            - pkg: github.com/gin-gonic/gin
              desc: only httpapi handles requests
            - pkg: quibble/backend/api
              desc: only httpapi handles requests
            - pkg: quibble/backend/internal/httpapi
              desc: only httpapi handles requests
            - pkg: quibble/backend/internal/app$
              desc: app passes a subject what it uses, in Dependencies
        infrastructure:
          list-mode: lax
          files:
            - '**/internal/{apple,bgg,download,llm,mail,media,ocr,pdf}/**'
            - '**/internal/{apperror,blobstore,config,database,jobs,logging,optional,ratelimit,redisdb}/**'
            - '!$test'
          allow:
            - quibble/backend/internal/apperror
            - quibble/backend/internal/config
            - quibble/backend/internal/layout
            - quibble/backend/internal/pdf
            - quibble/backend/internal/redisdb
          deny:
            - pkg: quibble/backend/internal
              desc: infrastructure imports no subject
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets:
      - std-error-handling

formatters:
  enable:
    - gofumpt
    - goimports
  settings:
    gofumpt:
      module-path: quibble/backend
    goimports:
      local-prefixes:
        - quibble/backend
