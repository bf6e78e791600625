import {memoize} from 'es-toolkit';
import type {ReactElement} from 'react';

const getFormat = memoize(
  (timeZone: string | undefined) =>
    new Intl.DateTimeFormat('en-US', {
      dateStyle: 'medium',
      timeStyle: 'short',
      timeZone,
    }),
);
const STYLE = {whiteSpace: 'nowrap'};

/** A time with its year, by default in the browser's time zone. */
export default function Timestamp({
  instant,
  timeZone,
}: {
  instant: string;
  timeZone?: string;
}): ReactElement {
  return (
    <time dateTime={instant} title={instant} style={STYLE}>
      {getFormat(timeZone).format(new Date(instant))}
    </time>
  );
}
