export default {
    appName: 'Speed Reader',
    units: {
        thousands: '.',
        percent: '%{value} %',
        wpm: 'ppm',
        speed: '%{wpm} ppm',
        seconds: '%{seconds} s',
        minutes: '%{minutes} min',
        minutesAndSeconds: '%{minutes} min %{seconds} s',
        hoursAndMinutes: '%{hours} h %{minutes} min',
        section: 'Sección %{number}'
    },
    setup: {
        title: 'Elige tu velocidad',
        hint: 'Gira el dial hasta que el ejemplo te resulte cómodo. Puedes cambiar la velocidad cuando quieras.',
        done: 'Listo',
        sample: 'Deja la vista aquí y que las palabras vengan a ti. Si pierdes alguna, ve más lento. Si te distraes, acelera un poco.'
    },
    player: {
        play: 'Reproducir',
        pause: 'Pausar',
        restart: 'Reiniciar',
        close: 'Cerrar',
        back: 'Volver',
        rewind: 'Retroceder',
        forward: 'Avanzar',
        slower: 'Más lento',
        faster: 'Más rápido',
        speed: 'Velocidad de lectura',
        position: 'Posición en el texto',
        stage: 'Zona de lectura',
        menu: 'Menú',
        mode: 'Modo',
        modes: { drip: 'Palabra', scroll: 'Línea' },
        previousChapter: 'Capítulo anterior',
        nextChapter: 'Capítulo siguiente',
        goBack: 'Volver a donde estaba',
        tapToPlay: 'Toca para leer',
        timeLeft: 'Faltan %{time}',
        finished: 'Fin',
        damaged: 'Este texto falta o está dañado. Tu posición se conserva.',
        gone: 'Este texto ya no está en tu biblioteca.'
    },
    gestures: {
        tap: 'Toca: leer, pausar',
        swipe: 'Desliza: atrás, adelante',
        crown: 'Gira o arrastra: ritmo',
        hold: 'Mantén: menú',
        done: 'Entendido'
    },
    speech: {
        name: 'Voz',
        on: 'Activada',
        off: 'Desactivada',
        missing: 'Instala un motor de voz en los ajustes del sistema.',
        starting: 'Iniciando la voz…',
        untested: 'Motor no probado',
        atLimit: 'La voz está al límite',
        failed: 'La voz ha fallado'
    },
    trouble: {
        unexpected: 'Algo salió mal. Tu posición se conserva.',
        toLibrary: 'Ir a la biblioteca',
        cannotLoad: 'No se pudo leer tu biblioteca. No se cambió nada.',
        retry: 'Reintentar',
        cannotSave: 'No se pudo guardar. Libera espacio.'
    },
    preview: {
        phone: 'Teléfono',
        watch: 'Reloj',
        link: 'Enlace con el reloj',
        help: 'Sobre el reloj, la rueda del ratón es la corona. En el teléfono, el espacio y las flechas controlan el lector.'
    },
    refusals: {
        unreadable: 'No se puede abrir este archivo (está protegido o dañado).',
        epubTooLarge: 'Este archivo supera el límite de 25 MB para un EPUB.',
        epubTextTooLarge: 'Este libro, descomprimido, supera el límite de 32 MB de texto.',
        textTooLong: 'Este texto supera el límite de 2.000.000 de caracteres.',
        noWords: 'Este texto no tiene palabras.',
        notUtf8: 'Este archivo de texto no está en UTF-8. Guárdalo como UTF-8 y vuelve a intentarlo.',
        clipboardEmpty: 'El portapapeles está vacío.',
        bareLink: 'Esto es solo un enlace. Abre el artículo, selecciona su texto y compártelo.'
    }
};
