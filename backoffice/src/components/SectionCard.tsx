import {Card, Typography} from '@mui/material';
import {useId, type PropsWithChildren, type ReactElement} from 'react';

interface SectionCardProps {
  title: string;
  /** Shown in place of the content. */
  emptyMessage?: string | false;
}

export default function SectionCard({
  title,
  emptyMessage,
  children,
}: PropsWithChildren<SectionCardProps>): ReactElement {
  const titleId = useId();
  return (
    <Card component="section" aria-labelledby={titleId} sx={{minWidth: 0}}>
      <Typography id={titleId} variant="h2" sx={{px: 2, pt: 2}}>
        {title}
      </Typography>
      {emptyMessage ? (
        <Typography variant="body2" color="textSecondary" sx={{p: 2, pt: 1}}>
          {emptyMessage}
        </Typography>
      ) : (
        children
      )}
    </Card>
  );
}
