package: api
output: api.gen.go
generate:
  gin-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [PDF, JPEG]
  # No path references the schemas of server-sent events, so pruning would drop them.
  skip-prune: true
