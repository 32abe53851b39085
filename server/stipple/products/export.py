from stipple.products.service import export_products as export_products
