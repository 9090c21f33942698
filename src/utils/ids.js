import { v4 } from 'uuid';

// Version 4, because an order's short reference needs random leading digits.
export const createUuid = () => v4();
