import { createErrorReporter } from '@all-one/server/monitoring/error-reporter';
import { reportProcessFailures } from '@all-one/server/monitoring/report-failures';

const [dsn, failureKind, message] = process.argv.slice(2);
const errorReporter = await createErrorReporter(dsn);
reportProcessFailures({ errorReporter, logger: { error() {}, fatal() {} } });
setImmediate(() => {
  if (failureKind === 'exception') throw new SyntaxError(message);
  void Promise.reject(new RangeError(message));
  setImmediate(() => errorReporter.close());
});
