"""Prints HTML files to PDFs beside them with WebKitGTK, on A4 with no margins, as expo-print asks of iOS."""
import sys
from pathlib import Path

import gi

gi.require_version('Gtk', '3.0')
gi.require_version('WebKit2', '4.1')
from gi.repository import Gtk, WebKit2


def print_page(view, event, target):
    if event != WebKit2.LoadEvent.FINISHED:
        return
    setup = Gtk.PageSetup()
    setup.set_paper_size(Gtk.PaperSize.new('iso_a4'))
    for side in ('top', 'right', 'bottom', 'left'):
        getattr(setup, f'set_{side}_margin')(0, Gtk.Unit.MM)
    settings = Gtk.PrintSettings()
    settings.set_printer('Print to File')
    settings.set('output-file-format', 'pdf')
    settings.set('output-uri', target.as_uri())
    view.operation = WebKit2.PrintOperation(web_view=view, page_setup=setup, print_settings=settings)
    view.operation.connect('finished', Gtk.main_quit)
    view.operation.print_()


for name in sys.argv[1:]:
    source = Path(name).resolve()
    view = WebKit2.WebView()
    view.connect('load-changed', print_page, source.with_suffix('.pdf'))
    view.load_html(source.read_text(encoding='utf-8'))
    Gtk.main()
