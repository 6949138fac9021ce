import ArticleIcon from '@mui/icons-material/ArticleRounded';
import BadgeIcon from '@mui/icons-material/BadgeRounded';
import ChecklistIcon from '@mui/icons-material/ChecklistRounded';
import PaymentsIcon from '@mui/icons-material/PaymentsRounded';
import RestaurantIcon from '@mui/icons-material/RestaurantRounded';
import VaccinesIcon from '@mui/icons-material/VaccinesRounded';
import SunIcon from '@mui/icons-material/WbSunnyRounded';

export const KIND_ICONS = {
  cards: SunIcon,
  recipes: RestaurantIcon,
  articles: ArticleIcon,
  names: BadgeIcon,
  'checklist-templates': ChecklistIcon,
  'rule-sets': PaymentsIcon,
  vaccines: VaccinesIcon,
};
