id: swift-syntax
language: swift
severity: error
message: Invalid Swift syntax
ignores:
  - ios/Pods/**
  - ios/build/**
rule:
  any:
    - kind: ERROR
    # The parser represents a missing token, such as a closing brace, as an empty node.
    - kind: source_file
      has:
        regex: ^$
        stopBy: end
