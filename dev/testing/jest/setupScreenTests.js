const {configure} = require('@testing-library/react-native');

// With a cold cache, Babel transforms components as they first render, which exceeds the default of one second.
configure({asyncUtilTimeout: 30_000});
