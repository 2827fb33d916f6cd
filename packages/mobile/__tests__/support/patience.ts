import { configure } from '@testing-library/react-native';

// A screen's first render transforms its modules, which takes many seconds on a cold cache.
configure({ asyncUtilTimeout: 60_000 });
