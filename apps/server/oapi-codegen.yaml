package: api
generate:
  models: true
  chi-server: true
compatibility:
  always-prefix-enum-values: true
