import type { PlaceKind } from '@darbak/core/place-kinds';
import type { LucideIcon } from 'lucide-react-native';
import Amphora from 'lucide-react-native/icons/amphora';
import Baby from 'lucide-react-native/icons/baby';
import BookOpen from 'lucide-react-native/icons/book-open';
import BusFront from 'lucide-react-native/icons/bus-front';
import CarFront from 'lucide-react-native/icons/car-front';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Cog from 'lucide-react-native/icons/cog';
import Coins from 'lucide-react-native/icons/coins';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Droplets from 'lucide-react-native/icons/droplets';
import EvCharger from 'lucide-react-native/icons/ev-charger';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Glasses from 'lucide-react-native/icons/glasses';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Milestone from 'lucide-react-native/icons/milestone';
import Package from 'lucide-react-native/icons/package';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import Scissors from 'lucide-react-native/icons/scissors';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Siren from 'lucide-react-native/icons/siren';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Toilet from 'lucide-react-native/icons/toilet';
import Toothbrush from 'lucide-react-native/icons/toothbrush';
import TramFront from 'lucide-react-native/icons/tram-front';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Trophy from 'lucide-react-native/icons/trophy';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import {
  Banknote,
  BedDouble,
  BriefcaseBusiness,
  Building,
  Camera,
  Coffee,
  Croissant,
  Dumbbell,
  Fuel,
  GraduationCap,
  Hospital,
  Landmark,
  MapIcon,
  MapPin,
  Mosque,
  Pill,
  Plane,
  School,
  ShoppingBag,
  ShoppingCart,
  Signpost,
  SquareParking,
  Stethoscope,
  Store,
  TrainFront,
  Trees,
  Utensils,
  Wrench,
} from '../ui/icons';

export const PLACE_ICONS: Record<PlaceKind, LucideIcon> = {
  restaurant: Utensils,
  hospital: Hospital,
  clinic: Stethoscope,
  mosque: Mosque,
  fuel: Fuel,
  pharmacy: Pill,
  cafe: Coffee,
  bakery: Croissant,
  mall: ShoppingBag,
  grocery: ShoppingCart,
  shop: Store,
  university: GraduationCap,
  school: School,
  hotel: BedDouble,
  bank: Landmark,
  atm: Banknote,
  park: Trees,
  sport: Dumbbell,
  attraction: Camera,
  airport: Plane,
  station: TrainFront,
  parking: SquareParking,
  carService: Wrench,
  government: Building,
  office: BriefcaseBusiness,
  street: Signpost,
  district: MapIcon,
  location: MapPin,
  dentist: Toothbrush,
  laboratory: FlaskConical,
  veterinary: PawPrint,
  optician: Glasses,
  carWash: Droplets,
  carRepair: Wrench,
  tyres: LifeBuoy,
  carParts: Cog,
  carRental: KeyRound,
  carDealer: CarFront,
  carInspection: ClipboardCheck,
  charging: EvCharger,
  police: Siren,
  fireStation: Flame,
  post: Package,
  embassy: Flag,
  terminal: PlaneTakeoff,
  metro: TramFront,
  train: TrainFront,
  bus: BusFront,
  supermarket: ShoppingCart,
  market: ShoppingBasket,
  laundry: WashingMachine,
  barber: Scissors,
  bookshop: BookOpen,
  electronics: Smartphone,
  exchange: Coins,
  kindergarten: Baby,
  stadium: Trophy,
  gym: Dumbbell,
  museum: Amphora,
  cinema: Clapperboard,
  themePark: FerrisWheel,
  beach: TreePalm,
  eventHall: PartyPopper,
  toilets: Toilet,
  cemetery: MapPin,
  junction: Crosshair,
  exit: Milestone,
};
