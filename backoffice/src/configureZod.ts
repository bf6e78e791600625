import {z} from 'zod';

// The content security policy forbids the `new Function` that zod otherwise compiles schemas with.
z.config({jitless: true});
