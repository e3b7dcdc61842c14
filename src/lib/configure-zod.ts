import { z } from 'zod';

// zod's compiled parsers need eval, which the content security policy forbids and Hermes runs slowly.
z.config({ jitless: true });
