import { createErrorReporter } from '@all-one/server/monitoring/error-reporter';
import { reportProcessCrashes } from '@all-one/server/monitoring/report-failures';

const [dsn, message] = process.argv.slice(2);
reportProcessCrashes({ errorReporter: await createErrorReporter(dsn), logger: { fatal() {} } });
void Promise.reject(new SyntaxError(message));
