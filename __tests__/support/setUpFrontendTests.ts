import { configure } from '@testing-library/react-native';

// Queries wait for the emulators, whose first response includes a function's cold start.
configure({ asyncUtilTimeout: 20_000 });
