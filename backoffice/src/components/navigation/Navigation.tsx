import {Box, Button} from '@mui/material';
import {groupBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {NavLink} from 'react-router';
import SectionMenu, {type SectionLink} from './SectionMenu';
import {tabStyle} from './tabStyle';

/** A menu for each group, in order of first appearance. A group with one link shows as that link. */
export default function Navigation({
  links,
}: {
  links: SectionLink[];
}): ReactElement {
  const linksByGroup = groupBy(links, ({group, title}) => group ?? title);
  return (
    <Box component="nav" aria-label="Sections" sx={{flexGrow: 1}}>
      {Object.entries(linksByGroup).map(([group, groupLinks]) =>
        groupLinks.length > 1 ? (
          <SectionMenu key={group} title={group} links={groupLinks} />
        ) : (
          <Button
            key={group}
            component={NavLink}
            to={groupLinks[0]!.path}
            color="inherit"
            sx={tabStyle}>
            {groupLinks[0]!.title}
          </Button>
        ),
      )}
    </Box>
  );
}
