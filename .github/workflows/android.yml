name: Android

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
    runs-on: ubuntu-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci

      - name: Restore the upload keystore
        if: github.ref_type == 'tag'
        env:
          KEYSTORE_BASE64: ${{ secrets.CARTPENNY_KEYSTORE_BASE64 }}
        run: |
          base64 --decode <<< "$KEYSTORE_BASE64" > "$RUNNER_TEMP/upload.keystore"
          echo "ORG_GRADLE_PROJECT_CARTPENNY_KEYSTORE_PATH=$RUNNER_TEMP/upload.keystore" >> "$GITHUB_ENV"

      - name: Build the APKs and the app bundle
        working-directory: android
        env:
          # A tagged build fails without the real host.
          ORG_GRADLE_PROJECT_CARTPENNY_API_HOST: ${{ vars.CARTPENNY_API_HOST || (github.ref_type != 'tag' && 'api.invalid') || '' }}
          ORG_GRADLE_PROJECT_CARTPENNY_BUILD_NUMBER: ${{ github.run_number }}
          ORG_GRADLE_PROJECT_CARTPENNY_GOOGLE_MAPS_API_KEY: ${{ secrets.CARTPENNY_GOOGLE_MAPS_API_KEY }}
          ORG_GRADLE_PROJECT_CARTPENNY_KEYSTORE_PASSWORD: ${{ secrets.CARTPENNY_KEYSTORE_PASSWORD }}
          ORG_GRADLE_PROJECT_CARTPENNY_KEY_ALIAS: ${{ secrets.CARTPENNY_KEY_ALIAS }}
          ORG_GRADLE_PROJECT_CARTPENNY_KEY_PASSWORD: ${{ secrets.CARTPENNY_KEY_PASSWORD }}
        # Separate invocations, because a bundle task disables the ABI splits.
        run: |
          ./gradlew :app:assembleRelease
          ./gradlew :app:bundleRelease

      - uses: actions/upload-artifact@v4
        with:
          name: cartpenny-android
          if-no-files-found: error
          path: |
            android/app/build/outputs/apk/release/*.apk
            android/app/build/outputs/bundle/release/*.aab
            android/app/build/generated/sourcemaps/react/release/*.map
