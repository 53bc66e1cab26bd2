name: Android

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

jobs:
  build:
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle

      - run: npm ci
      - run: npm run lint
      - run: npm run typecheck
      - run: npm run check-bundle
      - name: Run the JavaScript tests
        run: CHROMIUM_PATH="$(command -v google-chrome)" npm test

      - name: Run Android lint and the unit tests
        working-directory: android
        run: ./gradlew :app:lintRelease :app:testDebugUnitTest

      - name: Build the signed release APK
        working-directory: android
        env:
          STORE_BASE64: ${{ secrets.LOZENGE_STORE_BASE64 }}
          ORG_GRADLE_PROJECT_LOZENGE_STORE_FILE: ${{ runner.temp }}/release.keystore
          ORG_GRADLE_PROJECT_LOZENGE_STORE_PASSWORD: ${{ secrets.LOZENGE_STORE_PASSWORD }}
          ORG_GRADLE_PROJECT_LOZENGE_KEY_ALIAS: ${{ secrets.LOZENGE_KEY_ALIAS }}
          ORG_GRADLE_PROJECT_LOZENGE_KEY_PASSWORD: ${{ secrets.LOZENGE_KEY_PASSWORD }}
        run: |
          if [[ -n "$STORE_BASE64" ]]; then
            base64 --decode <<< "$STORE_BASE64" > "$ORG_GRADLE_PROJECT_LOZENGE_STORE_FILE"
          else
            echo "::notice::The APK has a generated key, so it cannot update an installed copy."
            password="$(openssl rand -hex 24)"
            export ORG_GRADLE_PROJECT_LOZENGE_STORE_PASSWORD="$password"
            export ORG_GRADLE_PROJECT_LOZENGE_KEY_PASSWORD="$password"
            export ORG_GRADLE_PROJECT_LOZENGE_KEY_ALIAS=lozenge
            keytool -genkeypair -keystore "$ORG_GRADLE_PROJECT_LOZENGE_STORE_FILE" -storepass "$password" \
              -alias lozenge -keyalg RSA -keysize 4096 -validity 10000 -dname CN=Lozenge
          fi
          ./gradlew :app:assembleRelease

      - uses: actions/upload-artifact@v6
        with:
          name: lozenge-apk
          path: android/app/build/outputs/apk/release/app-release.apk
          if-no-files-found: error
