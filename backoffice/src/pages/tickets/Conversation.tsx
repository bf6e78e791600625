import {formatDateTime, type StaffTicket} from '@cartpenny/domain';
import {alpha, Box, Link, Stack, Typography} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useRef, type ReactElement} from 'react';
import QueryView from '../../components/QueryView';
import {createMediaQuery} from '../../mediaQuery';

const THUMBNAIL_HEIGHT = 180;

function Screenshot({mediaKey}: {mediaKey: string}): ReactElement {
  const imageQuery = useQuery(createMediaQuery(mediaKey));
  return (
    <Box sx={{height: THUMBNAIL_HEIGHT, maxWidth: '100%'}}>
      <QueryView query={imageQuery}>
        {url => (
          <Link href={url} target="_blank" title="Open at full size">
            <Box
              component="img"
              src={url}
              alt="Screenshot"
              sx={{
                height: THUMBNAIL_HEIGHT,
                maxWidth: '100%',
                objectFit: 'contain',
                border: 1,
                borderColor: 'divider',
                borderRadius: 1,
              }}
            />
          </Link>
        )}
      </QueryView>
    </Box>
  );
}

export default function Conversation({
  ticket: {account, attachmentKey, messages},
}: {
  ticket: StaffTicket;
}): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  useEffect(() => {
    containerRef.current?.scrollTo({top: containerRef.current.scrollHeight});
  }, [messages.length]);

  return (
    <Stack
      ref={containerRef}
      role="log"
      aria-label="Conversation"
      tabIndex={0}
      sx={{flexGrow: 1, overflow: 'auto', gap: 2, p: 2}}>
      {messages.map(({id, author, text, createdAt}, index) => (
        <Stack
          key={id}
          sx={{alignItems: author === 'support' ? 'end' : 'start', gap: 0.5}}>
          <Typography variant="caption" color="textSecondary">
            {author === 'support'
              ? 'Support'
              : (account?.displayName ?? 'Guest')}{' '}
            · {formatDateTime(createdAt)}
          </Typography>
          <Typography
            sx={{
              maxWidth: 'min(88%, 640px)',
              px: 1.75,
              py: 1.25,
              borderRadius: 1.5,
              whiteSpace: 'pre-wrap',
              overflowWrap: 'anywhere',
              bgcolor: ({palette}) =>
                author === 'support'
                  ? alpha(palette.primary.main, 0.14)
                  : palette.action.hover,
            }}>
            {text}
          </Typography>
          {index === 0 && attachmentKey && (
            <Screenshot mediaKey={attachmentKey} />
          )}
        </Stack>
      ))}
    </Stack>
  );
}
