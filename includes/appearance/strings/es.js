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
        missing: 'Instala un motor de voz en los ajustes del sistema.',
        starting: 'Iniciando la voz…',
        untested: 'Motor no probado',
        atLimit: 'La voz está al límite',
        failed: 'La voz ha fallado'
    },
    actions: {
        back: 'Volver',
        cancel: 'Cancelar',
        save: 'Guardar'
    },
    library: {
        title: 'Biblioteca',
        search: 'Buscar por título o autor',
        clearSearch: 'Borrar la búsqueda',
        filters: { all: 'Todo', books: 'Libros', poems: 'Poemas', fables: 'Fábulas', imports: 'Mis textos' },
        kinds: { book: 'Libro', poem: 'Poema', fable: 'Fábula', article: 'Artículo', note: 'Nota' },
        noImports: 'Comparte un texto o añade un EPUB para empezar.',
        noMatches: 'No hay resultados. Prueba con otra palabra u otro filtro.',
        noWorks: 'Aquí no hay nada. Restaura obras ocultas en Ajustes o toca + para importar.',
        allHidden: 'Restaura libros en tu teléfono.',
        missing: 'Faltan en esta versión: %{titles}.',
        unreadable: {
            one: 'Un registro guardado está dañado y se omitió.',
            other: '%{count} registros guardados están dañados y se omitieron.'
        }
    },
    import: {
        title: 'Importar',
        pick: 'Elegir archivo EPUB',
        paste: 'Pegar del portapapeles',
        hint: 'También puedes compartir un texto o un EPUB desde otra app.',
        working: 'Contando las palabras…',
        discardTitle: '¿Descartar este texto?',
        discardText: 'Aún no se ha guardado en tu biblioteca.',
        discard: 'Descartar',
        keep: 'Seguir editando'
    },
    document: {
        details: 'Detalles',
        title: 'Título',
        titleMissing: 'Escribe un título.',
        words: { one: '%{number} palabra', other: '%{number} palabras' },
        time: '%{time} a %{speed}',
        progress: '%{percent} leído',
        chapters: 'Capítulos',
        current: 'Estás aquí',
        read: 'Leer',
        rename: 'Renombrar',
        restart: 'Empezar de nuevo',
        hide: 'Ocultar',
        delete: 'Eliminar',
        deleteTitle: '¿Eliminar este texto?',
        deleteText: 'Se eliminará de este teléfono y de tu reloj, junto con tu posición.'
    },
    settings: {
        title: 'Ajustes',
        reading: 'Lectura',
        speed: 'Velocidad predeterminada',
        shortSpeed: 'Velocidad',
        mode: 'Modo predeterminado',
        punctuationPause: 'Pausa en la puntuación',
        easeIn: 'Arranque suave',
        easeInHint: 'Empieza algo más lento tras cada pausa',
        tts: 'Texto a voz',
        voice: 'Voz',
        automaticVoice: 'Automática',
        engine: 'Motor de voz',
        engineReady: 'Listo',
        appearance: 'Apariencia',
        fontSize: 'Tamaño de letra',
        fontSample: 'Ejemplo',
        smaller: 'Letra más pequeña',
        larger: 'Letra más grande',
        theme: 'Tema',
        themes: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
        watch: 'Reloj',
        hidden: 'Obras ocultas',
        noneHidden: 'Las obras que ocultes se podrán restaurar aquí.',
        restore: 'Restaurar',
        restoreWork: 'Restaurar %{title}'
    },
    link: {
        watch: { connected: 'Reloj conectado', disconnected: 'Reloj no conectado' },
        phone: { connected: 'Teléfono conectado', disconnected: 'Teléfono no conectado' },
        pending: { one: '1 cambio pendiente', other: '%{count} cambios pendientes' },
        upToDate: 'Todo al día',
        syncNow: 'Sincronizar ahora',
        transferring: 'Transfiriendo…'
    },
    about: {
        title: 'Acerca de',
        version: 'Versión %{version}',
        privacy: 'Sin anuncios, cuentas ni rastreo. Tus textos se quedan en tus dispositivos.',
        credits: 'Créditos',
        texts: 'Las novelas, los poemas y las fábulas son de dominio público en Estados Unidos y proceden del Proyecto Gutenberg. Esopo va en la traducción al inglés de V. S. Vernon Jones.',
        font: 'La letra de lectura es Atkinson Hyperlegible Next, del Braille Institute, con licencia SIL Open Font License 1.1.',
        licences: 'Licencias de código abierto'
    },
    trouble: {
        unexpected: 'Algo salió mal. Tu posición se conserva.',
        toLibrary: 'Ir a la biblioteca',
        cannotLoad: 'No se pudo leer tu biblioteca. No se cambió nada.',
        retry: 'Reintentar',
        cannotSave: 'No se guardó. Libera espacio.'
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
        epubNotUtf8: 'No se puede abrir este archivo: su texto no está en UTF-8. Vuelve a convertir el libro a EPUB e inténtalo de nuevo.',
        textTooLong: 'Este texto supera el límite de 2.000.000 de caracteres.',
        noWords: 'Este texto no tiene palabras.',
        notUtf8: 'Este archivo de texto no está en UTF-8. Guárdalo como UTF-8 y vuelve a intentarlo.',
        clipboardEmpty: 'El portapapeles está vacío.',
        clipboardFailed: 'No se pudo leer el portapapeles. Permite pegar y vuelve a intentarlo.',
        nothingShared: 'No se compartió nada legible. Comparte el propio texto o un archivo EPUB.',
        bareLink: 'Esto es solo un enlace. Abre el artículo, selecciona su texto y compártelo.'
    }
};
