name: iOS

on:
  push:
    branches: [main]
    tags: ['v*']
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

jobs:
  build:
    runs-on: macos-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci
      - run: bundle exec pod install
        working-directory: ios

      # ML Kit has no Apple Silicon simulator build, so this builds for devices.
      - name: Build an unsigned archive
        working-directory: ios
        env:
          # A tagged build fails without the real host.
          API_HOST: ${{ vars.CARTPENNY_API_HOST || (github.ref_type != 'tag' && 'api.invalid') || '' }}
        run: |
          xcodebuild archive -workspace Cartpenny.xcworkspace -scheme Cartpenny \
            -destination generic/platform=iOS -archivePath build/Cartpenny.xcarchive \
            CARTPENNY_API_HOST="$API_HOST" CARTPENNY_BUILD_NUMBER="$GITHUB_RUN_NUMBER" \
            CODE_SIGNING_ALLOWED=NO
          tar -czf build/Cartpenny.xcarchive.tar.gz -C build Cartpenny.xcarchive

      - uses: actions/upload-artifact@v4
        with:
          name: cartpenny-ios
          if-no-files-found: error
          path: |
            ios/build/Cartpenny.xcarchive.tar.gz
            ios/main.jsbundle.map
