import { configure } from 'arktype/config';
import { Platform } from 'react-native';

// The content security policy refuses `eval`. Finding that out by trying is slow, and reports a violation.
if (Platform.OS === 'web') configure({ jitless: true });
