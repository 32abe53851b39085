// expo-router/testing-library installs Reanimated's own mock, which hangs the reorderable list.
module.exports = jest.requireActual('react-native-reanimated');
