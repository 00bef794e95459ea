import { once } from 'node:events';
import { PassThrough, Readable } from 'node:stream';
import { forwardOutput } from '../../../dev/development/forwardOutput';

it('omits only the debug line of each callable request', async () => {
  const source = Readable.from([
    'Sunweeks is ready.\n{"message":"Callable request veri',
    'fication passed"}\n{"message":"Callable request verification failed"}\n',
  ]);
  const destination = new PassThrough({ encoding: 'utf8' });

  forwardOutput(source, destination);
  await once(source, 'end');

  expect(destination.read()).toBe(
    'Sunweeks is ready.\n{"message":"Callable request verification failed"}\n',
  );
});
