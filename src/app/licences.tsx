import { later } from '@/components/later/later';

export default later('LicencesScreen');
