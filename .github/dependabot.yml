version: 2
updates:
  - package-ecosystem: npm
    directory: /
    schedule:
      interval: monthly
    groups:
      compatible-updates:
        update-types: [minor, patch]
    # The Expo SDK fixes these versions. Upgrade them together with `npx expo install --fix`.
    ignore:
      - dependency-name: '*expo*'
      - dependency-name: '@react-native-community/*'
      - dependency-name: '@shopify/flash-list'
      - dependency-name: react
      - dependency-name: react-dom
      - dependency-name: react-test-renderer
      - dependency-name: react-native
      - dependency-name: react-native-gesture-handler
      - dependency-name: react-native-keyboard-controller
      - dependency-name: react-native-reanimated
      - dependency-name: react-native-safe-area-context
      - dependency-name: react-native-screens
      - dependency-name: react-native-svg
      - dependency-name: react-native-web
      - dependency-name: react-native-worklets
