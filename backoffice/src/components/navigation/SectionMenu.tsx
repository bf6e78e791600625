import ExpandIcon from '@mui/icons-material/ExpandMore';
import {Button, Menu, MenuItem} from '@mui/material';
import {useState, type ReactElement} from 'react';
import {matchPath, NavLink, useLocation} from 'react-router';
import {tabStyle} from './tabStyle';

export interface SectionLink {
  title: string;
  /** The page also handles the paths below this one. */
  path: string;
  /** The menu that lists the section. Without one, the section is a link in the bar. */
  group?: 'Money' | 'Catalog' | 'Admin';
}

interface SectionMenuProps {
  title: string;
  links: SectionLink[];
}

export default function SectionMenu({
  title,
  links,
}: SectionMenuProps): ReactElement {
  const [anchor, setAnchor] = useState<HTMLElement | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const {pathname} = useLocation();
  const currentLink = links.find(({path}) => matchPath(`${path}/*`, pathname));
  return (
    <>
      <Button
        ref={setAnchor}
        color="inherit"
        className={currentLink && 'active'}
        aria-haspopup="menu"
        aria-expanded={isOpen}
        aria-current={currentLink !== undefined}
        endIcon={<ExpandIcon sx={{ml: -0.75}} />}
        sx={tabStyle}
        onClick={() => setIsOpen(true)}>
        {title}
      </Button>
      <Menu
        open={isOpen}
        anchorEl={anchor}
        transitionDuration={0}
        slotProps={{
          paper: {role: 'navigation', 'aria-label': title},
          list: {'aria-label': title, sx: {minWidth: 180}},
        }}
        // Keys that move through the menu must not reach a page's shortcuts.
        onKeyDown={event => event.stopPropagation()}
        onClose={() => setIsOpen(false)}>
        {links.map(link => (
          <MenuItem
            key={link.path}
            component={NavLink}
            to={link.path}
            selected={link === currentLink}
            onClick={() => setIsOpen(false)}>
            {link.title}
          </MenuItem>
        ))}
      </Menu>
    </>
  );
}
